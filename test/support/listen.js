/**
 * Notes each sound that really starts to play in the page.
 * @returns {Promise<() => Promise<{seconds: number, rate: number}[]>>} what has been heard so far
 */
export async function listenTo(page) {
  await page.addInitScript(() => {
    const { prototype } = globalThis.HTMLMediaElement;
    const { play } = prototype;
    globalThis.heard = [];
    prototype.play = async function playAndNote() {
      await play.call(this);
      globalThis.heard.push({ seconds: this.duration, rate: this.playbackRate });
    };
  });
  return () => page.evaluate(() => globalThis.heard);
}
