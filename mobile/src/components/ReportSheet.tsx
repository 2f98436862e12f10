import { zodResolver } from '@hookform/resolvers/zod';
import { REPORT_REASON_LABELS, ReportInput, ReportReason, type ReportSubject } from '@music-social/core';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { toast } from '../services/toasts';
import { reportWrite } from '../store/features/reports';
import { useAppDispatch } from '../store/hooks';
import { writeDiscarded } from '../store/outbox/slice';
import { Button, ErrorText, FormField, Row, Sheet, showRefusal, Text } from './ui';

const Complaint = ReportInput.pick({ reason: true, details: true });

export interface ReportTarget {
  subject: ReportSubject;
  id: string;
}

export function ReportSheet({ target, onClose }: { target?: ReportTarget; onClose(): void }) {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(Complaint) });
  const { control, formState } = form;
  const reason = useController({ control, name: 'reason' });

  const send = form.handleSubmit(async (complaint) => {
    if (!target) return;
    const result = await dispatch(
      reportWrite.submit({ ...complaint, subject: target.subject, subjectId: target.id }),
    );
    if (result.state === 'refused') {
      dispatch(writeDiscarded(result.id));
      return showRefusal(form, result.refusal);
    }
    toast(result.state === 'sent' ? 'Report sent. Thank you.' : 'Your report will go when you have signal.');
    onClose();
  });

  return (
    <Sheet
      visible={Boolean(target)}
      title="Report"
      onClose={onClose}
      onHidden={() => form.reset()}
      footer={<Button title="Send Report" busy={formState.isSubmitting} onPress={send} />}
    >
      <Text colour="secondary">
        The people who run this service get a copy to review. Nobody else learns that you reported it.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {ReportReason.options.map((option) => (
          <Row
            key={option}
            role="radio"
            title={REPORT_REASON_LABELS[option]}
            checked={reason.field.value === option}
            onPress={() => reason.field.onChange(option)}
          />
        ))}
      </View>
      <ErrorText>{reason.fieldState.error?.message}</ErrorText>
      <FormField control={control} name="details" label="Details (optional)" multiline />
      <ErrorText>{formState.errors.root?.message}</ErrorText>
    </Sheet>
  );
}
