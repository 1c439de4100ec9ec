import { useStore } from 'zustand';

import { PhoneToggle, type SectionProps } from './controls';

export function CameraSection({ phone }: SectionProps) {
  const payload = useStore(phone, state => state.qrPayloadInView);
  return (
    <fieldset>
      <legend>Camera</legend>
      <PhoneToggle phone={phone} name="hasCamera" label="Camera present" />
      <label>
        QR code in view
        <input
          value={payload}
          onChange={event => phone.setState({ qrPayloadInView: event.target.value })}
        />
      </label>
      <p>
        sanpoint:checkin:EVENT_ID:DIGITS, from the address and the digits of a poster in the console
      </p>
    </fieldset>
  );
}
