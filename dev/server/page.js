const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid #8885; border-radius: 16px; padding: 1rem; margin: 1rem 0 }
  h2, p, pre { margin: 0 0 .5rem; white-space: pre-wrap }
  h2 { font-size: 1.1rem }
  button { font: inherit; padding: .5rem .9rem; margin: .15rem 0; cursor: pointer }`;

/** The frame of the stand-ins' pages. `body` is HTML, so its text must be escaped already. */
export const page = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
