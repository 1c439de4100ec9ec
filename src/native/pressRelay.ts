import type { NotificationTarget } from './notifier';

/** Passes taps to one listener, and keeps the latest tap while there is none. */
export function createPressRelay() {
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;

  function report(target: NotificationTarget) {
    pendingTarget = listener ? undefined : target;
    listener?.(target);
  }

  return {
    report,
    subscribe(newListener: (target: NotificationTarget) => void): () => void {
      listener = newListener;
      if (pendingTarget) {
        report(pendingTarget);
      }
      return () => {
        if (listener === newListener) {
          listener = undefined;
        }
      };
    },
  };
}
