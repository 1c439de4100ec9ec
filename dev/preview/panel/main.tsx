// The page around the phone frame, whose panel drives the stand-ins.
import './panel.css';

import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { AccountSection } from './AccountSection';
import { CameraSection } from './CameraSection';
import { DateSection } from './DateSection';
import { GpsSection } from './GpsSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { StepSection } from './StepSection';

const sections = [
  AccountSection,
  StepSection,
  GpsSection,
  CameraSection,
  NotificationSection,
  PhoneSection,
  PermissionSection,
  DateSection,
];

function PreviewPage() {
  const [frame, setFrame] = useState<{ window: Window; loadCount: number }>();
  return (
    <main>
      <iframe
        title="Phone"
        src={`phone.html${location.search}`}
        onLoad={event =>
          setFrame({
            window: event.currentTarget.contentWindow as Window,
            loadCount: (frame?.loadCount ?? 0) + 1,
          })
        }
      />
      <aside key={frame?.loadCount}>
        {frame &&
          sections.map(Section => (
            <Section
              key={Section.name}
              {...frame.window.preview}
              restartApp={() => frame.window.location.reload()}
            />
          ))}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
