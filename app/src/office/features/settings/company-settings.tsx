import {
  Group,
  NativeSelect,
  Stack,
  Text,
  Textarea,
  TextInput,
  type ComboboxItem,
} from '@mantine/core';
import { DISTANCE_UNIT_NAMES } from '@tracking/domain/distance';
import { CURRENCY_CODES } from '@tracking/domain/money';
import { settingsFields, type Settings } from '@tracking/domain/schemas/company';
import type { ReactNode } from 'react';
import { useWatch, type UseFormRegisterReturn } from 'react-hook-form';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { AskBeforeLeaving } from '../../ui/ask-before-leaving.tsx';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { useScrollToMarkedField } from '../../ui/use-scroll-to-marked-field.ts';
import { convertTypedRadius, settingsFormRules, type SettingsValues } from './form-rules.ts';
import classes from './settings.module.css';

const ROW = {
  root: classes.row,
  wrapper: classes.control,
  section: classes.unit,
  error: classes.error,
};

const UNIT_CHOICES = Object.entries(DISTANCE_UNIT_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export function CompanySettings(): ReactNode {
  // The form reads its record once, so that must not be an old copy from the cache.
  const { data, error } = useApiQuery('/settings', { gcTime: 0 });
  if (data) return <SettingsForm settings={data} />;
  return error ? <Failed title="Settings did not load" error={error} /> : <Loading />;
}

function SettingsForm({ settings }: { settings: Settings }): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(settingsFormRules, { api: api.http, opened: settings });
  const { errors, isDirty, isSubmitting } = form.formState;
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const distanceUnit = useWatch({ control: form.control, name: 'distanceUnit' });
  const formRef = useScrollToMarkedField(errors.root?.message);

  async function finish(saved: Settings): Promise<void> {
    form.reset(settingsFormRules.valuesOf(saved));
    await announceSaved('Settings saved');
  }

  function changeUnit(value: string): void {
    const unit = settingsFields.shape.distanceUnit.parse(value);
    const radius = convertTypedRadius(form.getValues('radiusMeters'), distanceUnit, unit);
    form.setValue('distanceUnit', unit, { shouldDirty: true });
    form.setValue('radiusMeters', radius, { shouldDirty: true });
  }

  function field(
    name: keyof SettingsValues,
  ): UseFormRegisterReturn & { classNames: typeof ROW; error?: string } {
    return { ...form.register(name), classNames: ROW, error: errors[name]?.message };
  }

  return (
    <form
      ref={formRef}
      noValidate
      autoComplete="off"
      className={classes.form}
      onSubmit={(event) => {
        event.preventDefault();
        void save(finish);
      }}
    >
      <TextInput
        label="Company name"
        description="Your staff see it in the app and in their invites."
        {...field('name')}
      />
      <TextInput
        label="Scan interval"
        description="An asset turns yellow when it has gone this long without a scan, and red after twice as long."
        inputMode="numeric"
        rightSection="days"
        rightSectionWidth={56}
        {...field('scanIntervalDays')}
      />
      <NativeSelect
        label="Distances"
        description="How they are shown in the office, on phones, in mail and in exports."
        data={UNIT_CHOICES}
        value={distanceUnit}
        {...field('distanceUnit')}
        onChange={({ target }) => changeUnit(target.value)}
      />
      <TextInput
        label="Radius"
        description="An asset turns red when it is scanned farther than this from its location’s pin."
        inputMode="numeric"
        rightSection={distanceUnit === 'mi' ? 'feet' : 'meters'}
        rightSectionWidth={68}
        {...field('radiusMeters')}
      />
      <TextInput
        label="Target return"
        description="An account is under-performing when its annual revenue is less than this share of the value on loan to it."
        inputMode="decimal"
        rightSection="%"
        {...field('targetReturnPercent')}
      />
      <NativeSelect
        label="Time zone"
        description="It decides when a day and a tax year end."
        data={timeZoneChoices(timeZone)}
        value={timeZone}
        {...field('timeZone')}
      />
      <NativeSelect
        label="Currency"
        description={
          settings.currencyIsFixed
            ? 'It is fixed now that you have assets, because their costs are recorded in it.'
            : 'All costs and revenue are recorded in it. It is fixed once you add your first asset.'
        }
        data={currencyChoices()}
        {...field('currency')}
        disabled={settings.currencyIsFixed}
      />
      <Textarea
        label="Loan terms"
        description="Plain text that a customer reads before signing for machines. Each receipt keeps the terms that it was signed under."
        placeholder="Optional"
        rows={7}
        resize="vertical"
        {...field('loanTerms')}
        classNames={{ root: classes.tallRow }}
      />
      <TextInput
        label="iPhone install link"
        description="Where your staff get the app, such as its App Store or TestFlight page. They see it when they accept an invite."
        inputMode="url"
        placeholder="https://"
        {...field('iosInstallUrl')}
      />
      <TextInput
        label="Android install link"
        description="The same for Android, such as its Google Play page or the page of your build."
        inputMode="url"
        placeholder="https://"
        {...field('androidInstallUrl')}
      />
      <Stack gap="md" py="lg">
        <Problem message={errors.root?.message} />
        <Group gap="md">
          <BusyButton type="submit" loading={isSubmitting}>
            Save settings
          </BusyButton>
          {isDirty && (
            <Text size="sm" c="dimmed">
              Your changes are not saved yet.
            </Text>
          )}
        </Group>
      </Stack>
      {isDirty && <AskBeforeLeaving />}
    </form>
  );
}

function timeZoneChoices(current: string): ComboboxItem[] {
  // The browser's list leaves out UTC, and has some zones under an older name.
  const zones = new Set(['UTC', current, ...Intl.supportedValuesOf('timeZone')]);
  return [...zones].sort().map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}

function currencyChoices(): ComboboxItem[] {
  const names = new Intl.DisplayNames(undefined, { type: 'currency' });
  return CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` }));
}
