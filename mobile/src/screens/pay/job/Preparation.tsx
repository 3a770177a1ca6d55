import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  checklistProgress,
  type Assignment,
  type ChecklistItem,
} from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import {
  Card,
  Column,
  Icon,
  OptionRow,
  Row,
  Section,
  Text,
  type IconName,
} from '../../../components';
import { useWrite } from '../../../hooks';

export function Preparation({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { id, checklist, equipment, documentsToBring } = assignment;
  return (
    <>
      {checklist.length > 0 && (
        <Section title={t('assignments.checklist', { progress: checklistProgress(checklist) })}>
          <Card>
            <Column gap="none">
              {checklist.map((item) => (
                <ChecklistRow key={item.label} id={id} {...item} />
              ))}
            </Column>
          </Card>
        </Section>
      )}
      <ToBring title={t('assignments.equipment')} icon="construct-outline" items={equipment} />
      <ToBring
        title={t('assignments.documents')}
        icon="document-text-outline"
        items={documentsToBring}
      />
    </>
  );
}

function ChecklistRow({ id, label, done }: ChecklistItem & { id: string }): ReactNode {
  const tick = useWrite(assignmentRoutes.tick, {
    about: `${id} ${label}`,
  });

  return (
    <OptionRow
      role="checkbox"
      label={label}
      checked={tick.sending?.body.done ?? done}
      disabled={tick.pending}
      onChange={(checked) => tick.send({ params: { id }, body: { label, done: checked } })}
    />
  );
}

function ToBring({
  title,
  icon,
  items,
}: {
  title: string;
  icon: IconName;
  items: string[];
}): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {items.map((item, index) => (
          <Row key={index} top gap="md">
            <Icon name={icon} ink="accent" />
            <Text grow>{item}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
