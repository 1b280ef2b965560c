interface SyncFileLine {
  page: number;
  line: number;
  text?: string;
  stream?: number;
  timeMs?: number;
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/'/g, '&apos;');
}

function formatLine({ page, line, text, stream = 0, timeMs }: SyncFileLine, index: number): string {
  const timeXml =
    timeMs === undefined ? '' : `<Stream>${stream}</Stream><TimeMs>${timeMs}</TimeMs>`;
  const textXml = text?.trim() ? `<Text Indent="5">${escapeXml(text.trim())}</Text>` : '';
  return `<Line ID="${index}">${timeXml}<PageNo>${page}</PageNo><LineNo>${line}</LineNo><QA>-</QA>${textXml}</Line>`;
}

/** Returns the text of an OpenDVT file. */
export function buildSyncFile(
  lines: readonly SyncFileLine[],
  streams: readonly { name: string; durationMs: number }[],
  encoding = 'UTF-8',
): string {
  const streamRows = streams.map(
    ({ name, durationMs }, index) =>
      `<Stream ID="${index}"><URIRelative>\\Media\\${name}</URIRelative><DurationMs>${durationMs}</DurationMs></Stream>`,
  );
  return [
    `<?xml version="1.0" encoding="${encoding}"?>`,
    '<OpenDVT Type="Deposition" Version="1.4">',
    `<Lines Count="${lines.length}">`,
    ...lines.map(formatLine),
    '</Lines>',
    `<Streams Count="${streams.length}">${streamRows.join('')}</Streams>`,
    '</OpenDVT>',
  ].join('\r\n');
}
