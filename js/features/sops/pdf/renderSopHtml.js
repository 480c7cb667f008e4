import escapeHtml from 'escape-html';
import {createQrPath} from '../../../base/components/share/createQrPath';
import {formatClip, getClip} from '../../../base/components/video/intervals';
import {describeReview} from '../describeReview';
import {PRINT_STYLES} from './printStyles';

/** Returns an element that shows `text` as typed, in its own writing direction, or '' for no text. */
function renderText(tagName, text, className = '') {
  return text ? `<${tagName} class="${className}" dir="auto">${escapeHtml(text)}</${tagName}>` : '';
}

function renderSection(title, body) {
  return body ? `${renderText('h2', title)}${body}` : '';
}

function renderLink(url, {getText}) {
  const {path, size} = createQrPath(url);
  const qrCode = `<svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
  return `<div class="link"><a href="${escapeHtml(url)}">${qrCode}${escapeHtml(getText('sops.pdf.scan'))}</a></div>`;
}

function renderHeader(sop, locale) {
  const {getText, formatDate} = locale;
  const facts = [
    sop.documentNumber,
    getText('sops.history.revision', {number: sop.revision}),
    formatDate(sop.latest?.createdAt ?? sop.updatedAt),
    getText('common.stepCount', {count: sop.steps.length}),
  ];
  return `<header>
    ${sop.shareUrl ? renderLink(sop.shareUrl, locale) : ''}
    ${renderText('p', getText('sops.pdf.kind'), 'kind')}
    ${renderText('h1', sop.title)}
    ${renderText('p', facts.filter(Boolean).join(' · '), 'secondary')}
    ${renderText('span', describeReview(sop, locale), sop.reviewedAt ? 'chip reviewed' : 'chip draft')}
    ${renderText('span', sop.nextReviewOn && getText('sops.publishing.nextReviewOn', {date: formatDate(sop.nextReviewOn)}), 'chip')}
    ${renderText('span', sop.archivedAt && getText('sops.publishing.archived'), 'chip critical')}
  </header>`;
}

function renderStep({step, index, imageUri, locale: {getText}}) {
  const clip = getClip(step);
  const caution = `<div class="caution">${renderText('strong', getText('sops.editor.caution'))}${renderText('p', step.caution)}</div>`;
  return `<li class="step">
    <div class="number">${index + 1}</div>
    ${imageUri ? `<img class="${step.annotation ? 'image annotated' : 'image'}" alt="" src="${escapeHtml(imageUri)}">` : ''}
    <div class="texts">
      ${renderText('h3', step.title)}
      ${renderText('p', clip && formatClip(clip), 'secondary time')}
      ${step.isCritical ? renderText('span', getText('sops.detail.critical'), 'chip critical') : ''}
      ${step.caution ? caution : ''}
      ${renderText('p', step.detail, 'detail')}
    </div>
  </li>`;
}

/** Returns the printable page of `sop`. `imageUris` holds a data URI, or null, for each step. */
export function renderSopHtml({sop, imageUris, locale}) {
  const {getText, formatDate, language} = locale;
  const steps = sop.steps.map((step, index) => renderStep({step, index, imageUri: imageUris[index], locale}));
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(sop.title)}</title><style>${PRINT_STYLES}</style></head>
<body>
  ${renderHeader(sop, locale)}
  ${renderSection(getText('sops.editor.purpose'), renderText('p', sop.purpose))}
  ${renderSection(getText('sops.editor.description'), sop.description === sop.purpose ? '' : renderText('p', sop.description))}
  ${renderSection(getText('sops.detail.tools'), sop.tools.map((tool) => renderText('span', tool, 'chip')).join(''))}
  ${renderSection(getText('sops.pdf.steps'), `<ol>${steps.join('')}</ol>`)}
  ${renderText('footer', getText('sops.pdf.footer', {date: formatDate(new Date())}), 'secondary')}
</body>
</html>`;
}
