/** Where among `boxes`, laid out in rows from left to right, something dropped at a point belongs. */
export const dropPosition = (point, boxes) =>
  boxes.filter(
    ({ x, y, width, height }) => point.y > y + height || (point.y >= y && point.x > x + width / 2),
  ).length;

export const measureBox = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
