import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { QueryFallback } from '../../components/QueryState';
import { useCurrentMinute, useEventsQuery } from '../../hooks/eventQueries';
import { typedCodeSchema, type CheckinCode } from '../../models/checkinCode';
import { hasEnded, hasStarted } from '../../models/events';

interface TypedCodeFormProps {
  /** The event that the resident came from, if any. */
  eventId?: string;
  isPending: boolean;
  onSubmit(checkinCode: CheckinCode): void;
}

function CodeFields({
  events,
  isPending,
  onSubmit,
}: TypedCodeFormProps & { events: Schemas['Event'][] }) {
  const { t } = useTranslation('events');
  const onlyEventId = events.length === 1 ? events[0]?.id : undefined;
  const { control, handleSubmit } = useForm<CheckinCode>({
    resolver: standardSchemaResolver(typedCodeSchema),
    defaultValues: { eventId: onlyEventId ?? '', code: '' },
  });
  const eventId = useController({ control, name: 'eventId' });
  const code = useController({ control, name: 'code' });
  const submit = handleSubmit(checkinCode => {
    Keyboard.dismiss();
    onSubmit(checkinCode);
  });

  return (
    <Card className="gap-4">
      <Field label={t('event')} error={eventId.fieldState.error && t('typed.eventError')}>
        <ChoiceList
          label={t('event')}
          choices={events.map(({ id, title, venue }) => ({
            value: id,
            label: title,
            description: venue,
          }))}
          value={eventId.field.value}
          onChange={eventId.field.onChange}
        />
      </Field>
      <TextField
        label={t('typed.code')}
        hint={t('typed.codeHint')}
        error={code.fieldState.error && t('typed.codeError')}
        ref={code.field.ref}
        value={code.field.value}
        onChangeText={code.field.onChange}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="off"
      />
      <Button label={t('checkIn')} isPending={isPending} onPress={submit} />
    </Card>
  );
}

/** A typed code does not name its event, so the resident picks one of those in progress. */
export function TypedCodeForm(props: TypedCodeFormProps) {
  const { t } = useTranslation('events');
  const eventsQuery = useEventsQuery();
  const nowMs = useCurrentMinute();
  if (!eventsQuery.data) {
    return <QueryFallback query={eventsQuery} />;
  }
  const events = eventsQuery.data.events.filter(event =>
    props.eventId
      ? event.id === props.eventId
      : !event.cancelled && hasStarted(event, nowMs) && !hasEnded(event, nowMs),
  );
  if (events.length === 0) {
    return <EmptyState icon={CalendarCheck} {...t('typed.noEvent', { returnObjects: true })} />;
  }
  return <CodeFields {...props} events={events} />;
}
