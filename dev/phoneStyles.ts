import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
  MAX_TAB_LABEL_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../src/shared/theme';

// The transform makes the body the containing block of sheets, which are position: fixed.
const PHONE_FRAME_CSS = `
  html { background: #dfe5ee; }
  body { max-width: 430px; margin: 0 auto; transform: translateZ(0); }
  @media (prefers-color-scheme: dark) { html { background: #05080f; } }
  @media (min-width: 431px) { body { box-shadow: 0 0 48px rgba(15, 23, 42, 0.25); } }
  [data-testid='step-page'] { touch-action: pan-y; }
  * { scrollbar-width: none; }
`;

function appendStyleSheet(css: string): void {
  const element = document.createElement('style');
  element.textContent = css;
  document.head.append(element);
}

function getVariantScale(
  property: 'fontSize' | 'lineHeight',
  value: number,
  fontScale: number,
): number {
  const variants = Object.keys(TEXT_STYLES) as TextVariant[];
  const variant = variants.find((name) => TEXT_STYLES[name][property] === value);
  return Math.min(fontScale, (variant && MAX_FONT_SCALE_BY_VARIANT[variant]) ?? fontScale);
}

function scaleRule({ style }: CSSStyleRule, fontScale: number): void {
  for (const property of ['fontSize', 'lineHeight'] as const) {
    if (/^[\d.]+px$/.test(style[property])) {
      const value = parseFloat(style[property]);
      style[property] =
        `calc(${value}px * var(--font-scale, ${getVariantScale(property, value, fontScale)}))`;
    }
  }
}

/** Imitates the phone's text size setting, with the app's caps; react-native-web has neither. */
function scaleText(fontScale: number): void {
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  rules
    .filter((rule) => rule instanceof CSSStyleRule)
    .forEach((rule) => scaleRule(rule, fontScale));
  appendStyleSheet(`
    [data-testid='capped-text'] { --font-scale: ${Math.min(fontScale, MAX_BAR_FONT_SCALE)}; }
    [role='tablist'] { --font-scale: ${Math.min(fontScale, MAX_TAB_LABEL_FONT_SCALE)}; }
  `);
}

export function applyPhoneStyles(fontScale: number): void {
  appendStyleSheet(PHONE_FRAME_CSS);
  if (fontScale !== 1) {
    scaleText(fontScale);
  }
}
