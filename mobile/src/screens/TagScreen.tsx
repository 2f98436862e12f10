/** Your NFC tag: link, test, pause, replace or unlink it. */
import type { Tag } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { CopyableLink } from '../components/tag/CopyableLink';
import { OrderTagSheet } from '../components/tag/OrderTagSheet';
import { TagHero } from '../components/tag/TagHero';
import { WriteElsewhereSheet } from '../components/tag/WriteElsewhereSheet';
import { AskSheet, Button, Icon, type IconName, Loaded, Row, Screen, Text } from '../components/ui';
import { useTagSession } from '../hooks/useTagSession';
import { nfc } from '../services/adapters/nfc';
import { TAG_PROBLEMS } from '../services/tagProblems';
import { tagApi } from '../store/features/tag';
import { space } from '../theme';

const leading = (name: IconName) => <Icon name={name} size={24} />;

export function TagScreen({ onBack }: { onBack(): void }) {
  const query = tagApi.useMyTagQuery();
  const [setPaused] = tagApi.useSetTagPausedMutation();
  const [unlink, unlinking] = tagApi.useUnlinkTagMutation();
  const [sheet, setSheet] = useState<'order' | 'elsewhere' | 'unlink'>();
  const session = useTagSession();
  const { step, nfcState } = session;
  const tag = query.currentData?.tag;

  const close = () => setSheet(undefined);
  const link = () => (nfcState === 'missing' ? setSheet('elsewhere') : session.link());
  const settle = (change: Promise<unknown>) => change.then(session.reset, session.fail).finally(close);

  const actions = (linked: Tag) => (
    <View>
      <Row
        title="Pause tag"
        details={['For when you leave it somewhere']}
        leading={leading('pause-circle-outline')}
        role="switch"
        label="Pause tag"
        checked={linked.paused}
        onPress={() => settle(setPaused(!linked.paused).unwrap())}
      />
      <Row
        title="Replace tag"
        details={['Write a new link to this tag or another. The old link stops working.']}
        leading={leading('swap-horizontal-outline')}
        label="Replace tag"
        onPress={link}
      />
      <Row title="Order a tag" leading={leading('bag-outline')} onPress={() => setSheet('order')} />
      <Row
        title="Unlink tag"
        colour="danger"
        leading={<Icon name="unlink-outline" size={24} colour="danger" />}
        onPress={() => setSheet('unlink')}
      />
    </View>
  );

  function footer() {
    if (step.name === 'waiting') return <Button title="Cancel" look="outlined" onPress={session.cancel} />;
    const settings = nfcState === 'off' && (
      <Button title="Open Settings" look="outlined" onPress={nfc.openSettings} />
    );
    if (tag === undefined || (tag && nfcState === 'missing')) return null;
    return (
      <>
        {settings}
        {tag ? (
          <Button title="Test Tag" icon="radio-outline" onPress={() => session.test(tag)} />
        ) : (
          <>
            <Button title="Link a Tag" size="large" icon="radio-outline" onPress={link} />
            <Button title="Order a Tag" look="bare" onPress={() => setSheet('order')} />
          </>
        )}
      </>
    );
  }

  return (
    <Screen title="Your tag" onBack={onBack} busy={query.isFetching && tag !== undefined} footer={footer()}>
      <Loaded query={query}>
        {(mine) => (
          <View style={{ flexGrow: 1, gap: space.md, justifyContent: mine.tag ? 'flex-start' : 'center' }}>
            <TagHero tag={mine.tag} step={step} />
            {nfcState === 'missing' && !mine.tag && (
              <Text variant="small" colour="muted" centred>
                {TAG_PROBLEMS.noNfc}
              </Text>
            )}
            {nfcState === 'missing' && mine.tag && sheet !== 'elsewhere' && (
              <CopyableLink url={mine.tag.url} />
            )}
            {mine.tag && step.name !== 'waiting' && actions(mine.tag)}
          </View>
        )}
      </Loaded>
      <OrderTagSheet visible={sheet === 'order'} onClose={close} />
      <WriteElsewhereSheet
        visible={sheet === 'elsewhere'}
        replacing={Boolean(tag)}
        onLinked={() => {
          close();
          session.done('Activated. Tap your tag with any phone to check that it opens your profile.');
        }}
        onClose={close}
      />
      <AskSheet
        visible={sheet === 'unlink'}
        title="Unlink your tag?"
        message="Its link stops working for good. Your connections stay, and you can write the tag again."
        confirmTitle="Unlink"
        destructive
        busy={unlinking.isLoading}
        onConfirm={() => settle(unlink().unwrap())}
        onClose={close}
      />
      <AskSheet
        visible={step.name === 'occupied'}
        title="Overwrite this tag?"
        message="It already holds something else, which will be erased. You'll hold it to the phone once more."
        confirmTitle="Overwrite"
        destructive
        onConfirm={() => step.name === 'occupied' && session.link(step.content)}
        onClose={session.reset}
      >
        {step.name === 'occupied' && step.content.link ? (
          <Text variant="small">{step.content.link}</Text>
        ) : null}
      </AskSheet>
    </Screen>
  );
}
