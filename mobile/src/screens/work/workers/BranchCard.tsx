import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch } from '@shared/work/workers/worker';
import { Button, Card, Row, Summary } from '../../../components';
import { dial, writeTo } from '../../../lib/handoff';

export function BranchCard({ branchName, branchPhone, branchEmail }: Branch): ReactNode {
  const { t } = useTranslation();
  const details = [branchName, branchPhone ?? branchEmail].filter(Boolean);
  if (details.length === 0) return null;
  return (
    <Card>
      <Summary icon="storefront" title={t('workers.branch.title')} subtitle={details.join(' · ')} />
      {(branchPhone ?? branchEmail) && (
        <Row wrap>
          {branchPhone && (
            <Button
              grow
              kind="outlined"
              icon="call-outline"
              label={t('workers.branch.call')}
              onPress={() => dial(branchPhone)}
            />
          )}
          {branchEmail && (
            <Button
              grow
              kind="outlined"
              icon="mail-outline"
              label={t('workers.branch.write')}
              onPress={() => writeTo(branchEmail)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
