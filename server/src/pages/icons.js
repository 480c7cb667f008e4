import iconPaths from '@mdi/js';

/** Returns the inline SVG of a decorative Material Design icon. `name` is in PascalCase, such as 'CheckCircle'. */
export function renderIcon(name) {
  const pathData = iconPaths[`mdi${name}`];
  if (!pathData) {
    throw new Error(`Icon name ${name} is not in @mdi/js`);
  }
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${pathData}"/></svg>`;
}
