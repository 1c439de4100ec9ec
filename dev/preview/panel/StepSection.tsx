import { msPerDay } from '../../../src/models/dates';
import { addPedometerSteps } from '../../standIns/phone';
import { reopenApp, type SectionProps } from './controls';

export function StepSection({ phone, services }: SectionProps) {
  function addHealthSteps(steps: number, daysAgo: number) {
    const time = new Date(services.clock.now() - daysAgo * msPerDay).toISOString();
    phone.setState(({ healthSamples }) => ({ healthSamples: [...healthSamples, { time, steps }] }));
    reopenApp(phone);
  }

  return (
    <fieldset>
      <legend>Steps</legend>
      <button onClick={() => addHealthSteps(1500, 0)}>Health store: +1,500 today</button>
      <button onClick={() => addHealthSteps(6500, 1)}>Health store: +6,500 yesterday</button>
      <button onClick={() => addPedometerSteps(phone, 250)}>Sensor: +250</button>
      <button
        onClick={() =>
          phone.setState({ pedometer: { totalSteps: 0, counterId: crypto.randomUUID() } })
        }
      >
        Sensor: reboot
      </button>
    </fieldset>
  );
}
