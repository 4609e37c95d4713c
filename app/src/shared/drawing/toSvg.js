import { transformOf } from './shapes.js';

function element(node) {
  if (node.children) {
    const children = node.children.map(element).join('');
    return `<g transform="${transformOf(node)}" opacity="${node.opacity}">${children}</g>`;
  }
  const stroke = node.stroke ? ` stroke="${node.stroke}" stroke-width="${node.width}"` : '';
  return `<path d="${node.d}" fill="${node.fill ?? 'none'}"${stroke} opacity="${node.opacity}"/>`;
}

/** A drawing as the text of an SVG file. `box` is `[x, y, width, height]`. */
export const toSvg = (drawing, box) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}" ` +
  `stroke-linecap="round" stroke-linejoin="round">${element(drawing)}</svg>`;
