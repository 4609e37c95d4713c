export function SvgImage({ svg, size }) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img src={source} width={size} height={size} alt="" draggable={false} loading="lazy" />;
}
