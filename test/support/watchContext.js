/**
 * Names the servers at `addresses` to the app in a browser context, and stops every request that
 * goes to neither them nor the site.
 * @returns {Promise<string[]>} A growing list of those requests, console errors and crashes.
 */
export async function watchContext(context, siteUrl, addresses) {
  const faults = [];
  const ours = [siteUrl, ...Object.values(addresses)].map((url) => new URL(url).origin);

  await context.addInitScript((named) => (globalThis.journeyAddresses = named), addresses);
  await context.route(
    (url) => !ours.includes(url.origin),
    (route) => {
      faults.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', (crash) => faults.push(`Uncaught: ${crash.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error')
      faults.push(`Console: ${message.text()} (${message.location().url})`);
  });
  return faults;
}
