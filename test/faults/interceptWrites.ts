import { createNodeDataServices } from '../../dev/node/nodeDataServices';

/**
 * Returns real services that call `beforeWrite(operationName)` before each write to a file or to
 * the database. File contents are written in two halves, so that a fault can leave a partial file.
 */
export function createInterceptedServices(rootDirectory, beforeWrite) {
  const services = createNodeDataServices(rootDirectory);
  const { fileSystem } = services;

  function interceptMethods(target, methodNames) {
    const methods = methodNames.map((name) => [
      name,
      async (...parameters) => {
        beforeWrite(parameters[0] === 'ROLLBACK' ? 'rollback' : name);
        return target[name](...parameters);
      },
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  async function openWriter(uri) {
    beforeWrite('openWriter');
    return interceptMethods(await fileSystem.openWriter(uri), ['write']);
  }

  async function writeBytes(uri, bytes) {
    const writer = await openWriter(uri);
    try {
      await writer.write(bytes.subarray(0, bytes.length >> 1));
      await writer.write(bytes.subarray(bytes.length >> 1));
    } finally {
      await writer.close();
    }
  }

  return {
    ...services,
    fileSystem: {
      ...interceptMethods(fileSystem, ['createDirectory', 'copy', 'move', 'deleteFile']),
      openWriter,
      writeBytes,
    },
    openDatabaseConnection: async () =>
      interceptMethods(await services.openDatabaseConnection(), ['execAsync', 'runAsync']),
  };
}
