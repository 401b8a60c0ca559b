const INTERVALS_MS = [80, 250, 500];
/** A gloved finger does not land on the same point twice. */
const SECOND_TAP_OFFSET_DP = 6;

/**
 * The returned function taps a locator, awaits `waitForEffect`, and taps the same point again. Each
 * tap carries its own timestamp, so the app measures the same interval on a machine of any speed.
 */
export const createDoubleTap = async page => {
  const session = await page.context().newCDPSession(page);
  const sendTap = async (x, y, timeMs) => {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x,
        y,
        button: 'left',
        clickCount: 1,
        timestamp: timeMs / 1000,
      });
    }
  };
  let doubleTapCount = 0;
  return async (locator, waitForEffect) => {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const center = { x: x + width / 2, y: y + height / 2 };
    const timeMs = Date.now();
    await sendTap(center.x, center.y, timeMs);
    await waitForEffect();
    await sendTap(
      center.x + SECOND_TAP_OFFSET_DP,
      center.y + SECOND_TAP_OFFSET_DP,
      timeMs + INTERVALS_MS[doubleTapCount++ % INTERVALS_MS.length],
    );
    return center;
  };
};
