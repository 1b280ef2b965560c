// These functions run in the page, so each must be self-contained.

/** Transcript lines and inline links are exempt from the 44-point target. */
export function findControlFaults() {
  const controls = document.querySelectorAll(
    'button, input, textarea, select, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]',
  );
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (width === 0 || control.closest('[aria-hidden=true], [data-testid^=transcript-line]'))
      return [];
    const label = (control.getAttribute('aria-label') ?? control.textContent)
      .replace(/[\uE000-\uF8FF]/g, '')
      .trim();
    if (label === '') return [`No label: ${control.outerHTML.slice(0, 120)}`];
    // 43.5 allows for the rounding of a 44-point target.
    return Math.min(width, height) < 43.5 ? [`Target of ${width}×${height}: ${label}`] : [];
  });
}

/** Compares each text with the backgrounds of its ancestors, by WCAG's formula. Disabled controls are exempt. */
export function findContrastFaults() {
  const parseColor = (color) => color.match(/[\d.]+/g).map(Number);
  const blendColors = (below, [red, green, blue, alpha = 1]) =>
    [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha));
  const getBackground = (element) =>
    element
      ? blendColors(
          getBackground(element.parentElement),
          parseColor(getComputedStyle(element).backgroundColor),
        )
      : [255, 255, 255];
  function getLuminance(color) {
    const [red, green, blue] = color.map((channel) =>
      channel <= 10 ? channel / 3295 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  return [...document.querySelectorAll('#root *')].flatMap((element) => {
    const hasText = [...element.childNodes].some((node) =>
      /[\p{L}\p{N}]/u.test(node.nodeValue ?? ''),
    );
    if (
      !hasText ||
      !element.checkVisibility() ||
      element.closest('[aria-hidden=true], [aria-disabled=true], select')
    )
      return [];
    const background = getBackground(element);
    const luminances = [
      background,
      blendColors(background, parseColor(getComputedStyle(element).color)),
    ].map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < 4.5
      ? [`Contrast of ${ratio.toFixed(2)}: ${element.textContent.slice(0, 60)}`]
      : [];
  });
}
