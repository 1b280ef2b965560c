/** The largest text size of iOS. */
export const LARGEST_FONT_SCALE = 3.1;

/**
 * Runs in the page. react-native-web ignores the system text size, so this enlarges each Text as a
 * device would, up to the limit that the Text's own props set.
 */
export function enlargeText(fontScale) {
  // Every field is body text at the app's limit of 200%.
  const INPUT_FONT_SIZE = 32;
  for (const input of document.querySelectorAll('#root input, #root textarea')) {
    input.style.fontSize = `${INPUT_FONT_SIZE}px`;
  }
  for (const element of document.querySelectorAll('#root [dir]:not(input, textarea)')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.type?.displayName !== 'Text') fiber = fiber.return;
    if (!fiber || element.parentElement.closest('[data-enlarged]')) continue;
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = fiber.memoizedProps;
    element.dataset.enlarged = 'true';
    element.style.zoom = allowFontScaling ? maxFontSizeMultiplier : 1;
  }
}
