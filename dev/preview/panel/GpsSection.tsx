import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { getElement } from '../../gps/getElement';
import { scripts } from '../../gps/scripts';
import { PhoneToggle, type SectionProps } from './controls';

const scriptLabels = {
  none: 'No signal',
  town: 'Around town',
  townWithWeakSignal: 'Around town, weak signal',
  insideMall: 'Inside Aoba Mall',
  leavingMall: 'Out of Aoba Mall',
} satisfies Record<keyof typeof scripts | 'none', string>;

type ScriptName = keyof typeof scriptLabels;

const paceLabels = { 0: 'Standing', 1: 'Walking', 10: 'Walking, 10× speed' };

function listOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function GpsSection({ phone, gpsFeed }: SectionProps) {
  const [scriptName, setScriptName] = useState<ScriptName>('town');
  const [fixesPerSecond, setFixesPerSecond] = useState(0);
  const fixIndex = useRef(0);
  const serviceTitle = useStore(phone, state => state.foregroundServiceTitle);

  useEffect(() => {
    if (scriptName === 'none') {
      return undefined;
    }
    const script = scripts[scriptName];
    const timer = setInterval(() => {
      if (fixesPerSecond === 0) {
        gpsFeed.stand(getElement(script, fixIndex.current % script.length));
      } else {
        gpsFeed.walk(
          Array.from({ length: fixesPerSecond }, () =>
            getElement(script, ++fixIndex.current % script.length),
          ),
        );
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [scriptName, fixesPerSecond, gpsFeed]);

  function selectScript(name: ScriptName) {
    // The two town scripts share a route, so switching between them keeps the position.
    if (name.endsWith('Mall')) {
      fixIndex.current = 0;
    }
    setScriptName(name);
  }

  return (
    <fieldset>
      <legend>GPS</legend>
      <label>
        Route
        <select
          value={scriptName}
          onChange={event => selectScript(event.target.value as ScriptName)}
        >
          {listOptions(scriptLabels)}
        </select>
      </label>
      <label>
        Pace
        <select
          value={fixesPerSecond}
          onChange={event => setFixesPerSecond(Number(event.target.value))}
        >
          {listOptions(paceLabels)}
        </select>
      </label>
      <PhoneToggle phone={phone} name="isLocationEnabled" label="Location services" />
      <label>
        Foreground service <output>{serviceTitle ?? 'Stopped'}</output>
      </label>
    </fieldset>
  );
}
