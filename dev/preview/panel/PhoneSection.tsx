import { PhoneToggle, type SectionProps } from './controls';

export function PhoneSection({ phone, restartApp }: SectionProps) {
  return (
    <fieldset>
      <legend>Phone</legend>
      <PhoneToggle phone={phone} name="isOnline" label="Online" />
      <PhoneToggle phone={phone} name="isLowPower" label="Low-power mode" />
      <PhoneToggle phone={phone} name="isLargeText" label="200% text size" />
      <PhoneToggle phone={phone} name="isForeground" label="App in foreground" />
      <PhoneToggle phone={phone} name="isHealthStoreReadable" label="Health store readable" />
      <PhoneToggle phone={phone} name="isSecureStorageReadable" label="Secure storage readable" />
      <PhoneToggle phone={phone} name="isTablet" label="Tablet (after restart)" />
      <button onClick={restartApp}>Restart app</button>
    </fieldset>
  );
}
