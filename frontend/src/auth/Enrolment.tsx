import { appCode, enrolmentStart, type RecoveryCodes, type TwoStepOffer } from '@academy/contract/security';
import { useState, type ReactElement } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { refusalOf } from '@/api/failures';
import { Button } from '@/components/Button';
import { useEditor } from '@/components/forms/useEditor';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { CodeConfirmation } from './CodeConfirmation';
import { CodeField } from './fields';
import { useSecurityText } from './securityText';
import { Submit } from './Submit';

interface EnrolmentProps {
  onEnrolled: (recoveryCodes: string[]) => void;
}

function Pairing({ offer, onEnrolled }: EnrolmentProps & { offer: TwoStepOffer }): ReactElement {
  const t = useSecurityText();
  const editor = useEditor({
    schema: appCode,
    initial: { code: '' },
    save: async (values) => onEnrolled((await api.post<RecoveryCodes>('/two-step/confirm', values)).recoveryCodes),
  });
  return (
    <>
      <Words kind="strong">{t('scan')}</Words>
      <Words kind="small">{t('appsHint')}</Words>
      <Image testID="two-step-qr" role="img" aria-label={t('qr')} source={{ uri: offer.qrImage }} style={styles.qr} />
      <Words kind="small">{t('typeKey')}</Words>
      <Words testID="two-step-key" kind="label" selectable>
        {offer.secret.replace(/.{4}(?=.)/g, '$& ')}
      </Words>
      <Button
        testID="open-authenticator"
        look="secondary"
        icon="external-link"
        label={t('openApp')}
        onPress={() => void Linking.openURL(offer.uri).catch(() => toast(t('noApp')))}
      />
      <Words kind="strong">{t('enterCode')}</Words>
      <CodeField
        control={editor.control}
        name="code"
        label={t('code')}
        hint={t('confirmHint')}
        onSubmitEditing={editor.submit}
      />
      <Submit testID="turn-on-two-step" editor={editor} label={t('turnOn')} />
    </>
  );
}

const askForOffer = (proof: { code?: string } = {}): Promise<TwoStepOffer> => api.post('/two-step/offer', proof);

function Confirming({ onOffer }: { onOffer: (offer: TwoStepOffer) => void }): ReactElement {
  const t = useSecurityText();
  const editor = useEditor({
    schema: enrolmentStart,
    initial: { code: '' },
    save: (proof) => askForOffer(proof).then(onOffer),
  });
  return (
    <>
      <CodeConfirmation editor={editor} />
      <Submit testID="confirm-owner" editor={editor} label={t('continue')} />
    </>
  );
}

export function Enrolment({ onEnrolled }: EnrolmentProps): ReactElement {
  const t = useSecurityText();
  const common = useCommonText();
  const [step, setStep] = useState<TwoStepOffer | 'confirming' | null>(null);
  const start = useAction([], () =>
    askForOffer().then(setStep, (error: unknown) => {
      if (refusalOf(error)?.code !== 'code_required') throw error;
      setStep('confirming');
    }),
  );
  return step ? (
    <>
      {step === 'confirming' ? <Confirming onOffer={setStep} /> : <Pairing offer={step} onEnrolled={onEnrolled} />}
      <Button testID="cancel-two-step" look="plain" label={common('cancel')} onPress={() => setStep(null)} />
    </>
  ) : (
    <>
      <Words>{t('intro')}</Words>
      <Button
        testID="set-up-two-step"
        icon="shield"
        label={t('setUp')}
        busy={start.isPending}
        onPress={() => start.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  qr: { width: 220, height: 220, alignSelf: 'center' },
});
