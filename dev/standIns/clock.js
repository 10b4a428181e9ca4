import { parse } from 'date-fns/parse';

/** Returns a clock that reads noon on the `today` control, or the real time if that control is null. */
export function createSettableClock(controls) {
  return {
    getCurrentTime() {
      const { today } = controls.getState();
      return today ? parse(`${today} 12`, 'yyyy-MM-dd HH', new Date()) : new Date();
    },
  };
}
