import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, Stepper } from '@/components/ui';

import { MAX_COUNT, type SectionProps } from './place-form';

interface CountStepperProps extends SectionProps {
  name: 'max_guests' | 'bedroom_count' | 'bed_count';
  label: string;
  hint?: string;
  min: number;
}

function CountStepper({ control, name, ...stepperProps }: CountStepperProps) {
  const { field } = useController({ control, name });
  return (
    <Stepper {...stepperProps} max={MAX_COUNT} value={field.value} onChange={field.onChange} />
  );
}

export function CapacitySection({ control }: SectionProps) {
  const { t } = useTranslation('places');
  return (
    <>
      <SectionHeader title={t('capacity.title')} />
      <Card className="gap-3">
        <CountStepper
          control={control}
          name="max_guests"
          label={t('capacity.guests')}
          hint={t('capacity.guestsHint')}
          min={1}
        />
        <CountStepper
          control={control}
          name="bedroom_count"
          label={t('capacity.bedrooms')}
          hint={t('capacity.bedroomsHint')}
          min={0}
        />
        <CountStepper control={control} name="bed_count" label={t('capacity.beds')} min={1} />
      </Card>
    </>
  );
}
