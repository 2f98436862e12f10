/** Your card, your choices, and the ways out. */
import { type City, describeCity } from '@music-social/core';
import { useState } from 'react';
import { CitySheet } from '../components/CitySheet';
import { ProfileCard } from '../components/profile/ProfileCard';
import { AccountPanel } from '../components/settings/AccountPanel';
import { NotificationPanel } from '../components/settings/NotificationPanel';
import { Panel, PanelLink } from '../components/settings/Panel';
import { SettingSwitch } from '../components/settings/SettingSwitch';
import { Button, Icon, Row, Screen } from '../components/ui';
import { asFailure } from '../services/http';
import { openOutside } from '../services/adapters/outsideLinks';
import { toast } from '../services/toasts';
import { type AppearanceChoice, appearanceChosen } from '../store/device';
import { accountApi } from '../store/features/account';
import { useAppDispatch, useAppSelector, useMe } from '../store/hooks';

const APPEARANCES: [AppearanceChoice, string][] = [
  ['system', 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

interface SettingsScreenProps {
  onEditProfile(): void;
  onOpenBlocked(): void;
  onOpenEnded(): void;
  onBack(): void;
}

export function SettingsScreen({ onEditProfile, onOpenBlocked, onOpenEnded, onBack }: SettingsScreenProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const appearance = useAppSelector((state) => state.device.appearance);
  // Another device, or the operator, may have changed the profile.
  const latest = accountApi.useMeQuery();
  const { data: info } = accountApi.useServerInfoQuery();
  const [saveProfile, { isLoading }] = accountApi.useSaveProfileMutation();
  const [choosingCity, setChoosingCity] = useState(false);
  const links = Object.entries({
    Terms: info?.termsUrl,
    Privacy: info?.privacyUrl,
    Contact: info?.contactUrl,
  }).flatMap(([title, url]) => (url ? [{ title, url }] : []));

  // Saving replaces the whole profile, so it starts from the server's copy.
  async function moveTo(city: City) {
    const current = await latest.refetch();
    if (!current.isSuccess) return toast(asFailure(current.error).message, 'danger');
    const { handle, displayName, bio, favouriteArtists } = current.data;
    const { error } = await saveProfile({ handle, displayName, bio, favouriteArtists, cityId: city.id });
    if (error) toast(asFailure(error).message, 'danger');
  }

  return (
    <Screen title="Settings" onBack={onBack} busy={isLoading || latest.isFetching}>
      <ProfileCard profile={me} />
      <Button title="Edit Profile" look="outlined" onPress={onEditProfile} />
      <Panel title="Shows">
        <PanelLink title="Home city" detail={describeCity(me.city)} onPress={() => setChoosingCity(true)} />
        <SettingSwitch
          name="listedAtShows"
          title="List me at shows"
          detail="Anyone can see your name and photo at shows you're going to."
        />
      </Panel>
      <NotificationPanel />
      <Panel title="Appearance" choice>
        {APPEARANCES.map(([choice, title]) => (
          <Row
            key={choice}
            role="radio"
            title={title}
            checked={appearance === choice}
            onPress={() => dispatch(appearanceChosen(choice))}
          />
        ))}
      </Panel>
      <Panel title="Safety">
        <PanelLink title="Blocked people" onPress={onOpenBlocked} />
        <PanelLink title="Recently ended connections" onPress={onOpenEnded} />
      </Panel>
      {links.length > 0 && (
        <Panel title="About">
          {links.map(({ title, url }) => (
            <Row
              key={title}
              role="link"
              title={title}
              trailing={<Icon name="open-outline" colour="muted" />}
              onPress={() => openOutside(url)}
            />
          ))}
        </Panel>
      )}
      <AccountPanel />
      <CitySheet
        visible={choosingCity}
        title="Home city"
        onChoose={moveTo}
        onClose={() => setChoosingCity(false)}
      />
    </Screen>
  );
}
