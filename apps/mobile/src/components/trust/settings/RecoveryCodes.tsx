import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/trust/useAccount';
import { copyText } from '@/platform/clipboard';
import { goBack } from '@/platform/go-back';
import { saveFile } from '@/platform/save-file';
import { toast } from '@/platform/toast';

/** New codes, shown this once. */
export function RecoveryCodes({ codes }: { codes: string[] }): ReactNode {
  const { t } = useTranslation('trust');
  const username = useAccount().data?.username ?? '';
  const text = [t('recovery.fileHeading', { username }), ...codes].join('\n');
  const save = (): void =>
    void saveFile({ name: 'recovery-codes.txt', text, mimeType: 'text/plain' }).catch(() =>
      toast.error(t('recovery.notSaved')),
    );
  return (
    <Screen
      title={t('recovery.title')}
      back="/settings"
      footer={<Button label={t('recovery.done')} onPress={() => goBack('/settings')} />}
    >
      <Note tone="warning">{t('recovery.keep')}</Note>
      <Card>
        {codes.map((code) => (
          <Text key={code} variant="subheading" maxFontSizeMultiplier={1.3} center selectable>
            {code}
          </Text>
        ))}
      </Card>
      <Row wrap>
        <Button
          grow
          small
          variant="secondary"
          icon="copy-outline"
          label={t('recovery.copy')}
          onPress={() => void copyText(text)}
        />
        <Button
          grow
          small
          variant="secondary"
          icon="download-outline"
          label={t('recovery.saveFile')}
          onPress={save}
        />
      </Row>
    </Screen>
  );
}
