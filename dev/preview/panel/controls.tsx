import { useStore } from 'zustand';

import type { Phone, PhoneState } from '../../standIns/phone';

export type SectionProps = Window['preview'] & { restartApp(): void };

type FlagName = {
  [Key in keyof PhoneState]-?: PhoneState[Key] extends boolean ? Key : never;
}[keyof PhoneState];

export function PhoneToggle({
  phone,
  name,
  label,
}: {
  phone: Phone;
  name: FlagName;
  label: string;
}) {
  const isChecked = useStore(phone, state => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => phone.setState({ [name]: !isChecked })}
      />
    </label>
  );
}

/** Sends the app to the background and back, which makes it synchronize. */
export function reopenApp(phone: Phone): void {
  phone.setState({ isForeground: false });
  phone.setState({ isForeground: true });
}
