/** Signing in: an email, then the code that was sent to it. */
import { zodResolver } from '@hookform/resolvers/zod';
import { APP_NAME, CodeRequest, VerifyRequest } from '@music-social/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PosterWall } from '../components/PosterWall';
import { SoundMark } from '../components/SoundMark';
import { TermsNotice } from '../components/TermsNotice';
import {
  Button,
  Column,
  Entrance,
  ErrorText,
  FormField,
  Inline,
  Screen,
  showRefusal,
  Text,
} from '../components/ui';
import { useBackButton } from '../hooks/useBackButton';
import { toast } from '../services/toasts';
import { accountApi } from '../store/features/account';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

function EmailStep({ initial, onSent }: { initial: string; onSent(email: string): void }) {
  const form = useForm({ resolver: zodResolver(CodeRequest), defaultValues: { email: initial } });
  const [requestCode, { isLoading }] = accountApi.useRequestCodeMutation();
  const submit = form.handleSubmit((values) =>
    requestCode(values)
      .unwrap()
      .then(
        () => onSent(values.email),
        (error) => showRefusal(form, error),
      ),
  );
  return (
    <Column gap="md">
      <FormField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button title="Send Code" size="large" busy={isLoading} onPress={submit} />
      <TermsNotice />
    </Column>
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const form = useForm({ resolver: zodResolver(VerifyRequest), defaultValues: { email, code: '' } });
  const [verify, { isLoading }] = accountApi.useVerifyCodeMutation();
  const [requestCode, resending] = accountApi.useRequestCodeMutation();
  const refused = (error: unknown) => showRefusal(form, error);
  const submit = form.handleSubmit((values) => verify(values).unwrap().catch(refused));
  const resend = () =>
    requestCode({ email })
      .unwrap()
      .then(() => {
        form.reset();
        toast('A new code is on its way.');
      }, refused);
  return (
    <Column gap="md">
      <FormField
        control={form.control}
        name="code"
        label="Six-digit code"
        hint={`Sent to ${email}. It works for ten minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        style={styles.code}
      />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button title="Sign In" size="large" busy={isLoading} onPress={submit} />
      <Column gap="xs">
        <Button title="Send a New Code" look="bare" busy={resending.isLoading} onPress={resend} />
        <Button title="Use Another Email" look="bare" onPress={onChangeEmail} />
      </Column>
    </Column>
  );
}

export function WelcomeScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const changeEmail = () => setStep({ email, sent: false });
  useBackButton(sent, changeEmail);
  const linkWaiting = useAppSelector((state) => Boolean(state.device.openedLink));
  const pitch = linkWaiting
    ? 'Sign in, and we will pick up the link that you opened.'
    : 'Tap a tag or scan a code at the show, even with no signal.';
  return (
    <Screen>
      <PosterWall />
      <Entrance style={styles.pitch}>
        <Inline wrap>
          <SoundMark />
          <Text variant="caption" colour="accent">
            {APP_NAME}
          </Text>
        </Inline>
        <Text variant="display">{sent ? 'Check your email.' : 'Keep the people you meet.'}</Text>
        {!sent && (
          <Text variant="lead" colour="secondary">
            {pitch}
          </Text>
        )}
      </Entrance>
      <Entrance order={1}>
        {sent ? (
          <CodeStep email={email} onChangeEmail={changeEmail} />
        ) : (
          <EmailStep initial={email} onSent={(to) => setStep({ email: to, sent: true })} />
        )}
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.sm, paddingVertical: space.sm },
  code: { fontSize: 22, letterSpacing: 6 },
});
