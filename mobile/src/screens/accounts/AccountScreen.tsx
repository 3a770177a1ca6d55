import type { ReactNode } from 'react';
import { accountRoutes } from '@shared/accounts/routes';
import { Card, ReadScreen, Summary } from '../../components';
import { useRead } from '../../hooks';

export function AccountScreen(): ReactNode {
  return (
    <ReadScreen read={useRead(accountRoutes.read, {})}>
      {({ firstName, lastName, email }) => (
        <Card>
          <Summary icon="person" title={`${firstName} ${lastName}`} subtitle={email} />
        </Card>
      )}
    </ReadScreen>
  );
}
