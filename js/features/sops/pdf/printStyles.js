import {COLORS} from '../../../base/theme/tokens';
import interFont from './interFont.json';

const colors = COLORS.light;

// The print engine cannot read the app's font files. `swap` prints in a system font if it does not wait for this one.
// Steps are blocks with floats: WebKit's print engine ignores `break-inside` on flex and grid containers.
export const PRINT_STYLES = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(data:font/woff2;base64,${interFont.base64}) format('woff2'); }
@page { margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; text-rendering: geometricPrecision; color: ${colors.text}; font: 10.5pt/1.45 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1, h2, h3, p, ol, ul { margin: 0; padding: 0; }
[dir] { white-space: pre-wrap; overflow-wrap: anywhere; }
header { overflow: hidden; padding-bottom: 12pt; border-bottom: 2pt solid ${colors.primary}; }
h1 { margin: 2pt 0 4pt; font-size: 22pt; line-height: 1.2; }
h2, .kind { color: ${colors.primary}; font-size: 8.5pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
h2 { margin: 14pt 0 4pt; break-after: avoid; page-break-after: avoid; }
h3 { font-size: 12.5pt; line-height: 1.3; }
.secondary { color: ${colors.secondaryText}; }
.link { float: right; width: 92pt; margin-left: 16pt; font-size: 8pt; line-height: 1.25; text-align: center; }
.link a { color: ${colors.primary}; text-decoration: none; }
.link svg { display: block; width: 92pt; height: 92pt; }
.chip { display: inline-block; margin: 4pt 4pt 0 0; padding: 2pt 8pt; border-radius: 10pt; background: ${colors.neutralContainer}; font-size: 9pt; font-weight: 600; }
.draft { color: ${colors.warning}; background: ${colors.warningContainer}; }
.reviewed { color: ${colors.success}; background: ${colors.successContainer}; }
.critical { color: ${colors.error}; background: ${colors.errorContainer}; }
.step { display: block; padding: 10pt 0; border-top: 0.75pt solid ${colors.outline}; break-inside: avoid; page-break-inside: avoid; }
.step::after { content: ''; display: block; clear: both; }
.number { float: left; width: 22pt; height: 22pt; border-radius: 11pt; color: ${colors.onPrimary}; background: ${colors.primary}; font-weight: 700; line-height: 22pt; text-align: center; }
.image { float: right; max-width: 170pt; max-height: 150pt; margin: 0 0 4pt 14pt; border-radius: 6pt; }
.annotated { max-width: 250pt; max-height: 230pt; }
.texts { margin-left: 32pt; padding-top: 2pt; }
.time { font-size: 9pt; }
.detail { margin-top: 6pt; }
.caution { overflow: hidden; margin-top: 6pt; padding: 5pt 8pt; border-radius: 5pt; color: ${colors.warning}; background: ${colors.warningContainer}; }
footer { padding-top: 8pt; border-top: 0.75pt solid ${colors.outline}; font-size: 8.5pt; break-before: avoid; }
`;
