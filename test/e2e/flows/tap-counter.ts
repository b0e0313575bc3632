import type { Phone } from '../support/phone';

/** Returns a function that reads the number of taps on the phone since this call. */
export async function startTapCounter(phone: Phone) {
  const counter = await phone.screen.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
