import type { Settings } from '@music-social/core';
import { asFailure } from '../../services/http';
import { toast } from '../../services/toasts';
import { accountApi } from '../../store/features/account';
import { useMe } from '../../store/hooks';
import { Row } from '../ui';

interface SettingSwitchProps {
  name: keyof Settings;
  title: string;
  detail?: string;
  onSwitchedOn?(): unknown;
}

/** Moves at once, and moves back with a notice if the server does not take it. */
export function SettingSwitch({ name, title, detail, onSwitchedOn }: SettingSwitchProps) {
  const saved = useMe().settings[name];
  const [save, { isLoading, originalArgs }] = accountApi.useSaveSettingsMutation();
  const on = Boolean(isLoading ? originalArgs?.[name] : saved);

  async function toggle() {
    const { error } = await save({ [name]: !on });
    if (error) toast(asFailure(error).message, 'danger');
    else if (!on) onSwitchedOn?.();
  }

  return <Row role="switch" title={title} details={[detail]} checked={on} onPress={toggle} />;
}
