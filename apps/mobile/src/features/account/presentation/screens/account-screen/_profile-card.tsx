import { updateProfileSchema } from '@railhead/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import {
  AppText,
  Card,
  Column,
  DetailRow,
  IconBadge,
  RoundButton,
  Row,
} from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useLineSync } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';

import { useAccountRepository } from '../../account-repository-context';
import { FieldDialog } from './_field-dialog';

export function ProfileCard(): ReactNode {
  const { name, email, role } = useUser();
  const { refreshUser } = useDependencies().sessionStore.getState();
  const repository = useAccountRepository();
  const lineName = useLineSync(({ liveLine }) => liveLine?.line.name);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Row gap="md">
        <IconBadge isSolid icon={UserRound} tone="primary" />
        <Column fill>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="detail" tone="neutral">
            {email}
          </AppText>
        </Column>
        <RoundButton
          icon={Pencil}
          tone="neutral"
          label={formatMessage('account.editName')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <DetailRow
        label={formatMessage('account.role')}
        value={formatMessage(role ? `role.${role}` : 'account.noRole')}
      />
      {lineName ? (
        <DetailRow label={formatMessage('account.line')} value={lineName} />
      ) : null}
      {isEditing && (
        <FieldDialog
          title={formatMessage('account.editName')}
          label={formatMessage('account.name')}
          hint={formatMessage('account.nameHint')}
          name="name"
          autoComplete="name"
          schema={updateProfileSchema}
          defaultValues={{ name }}
          saveValues={(profile) =>
            repository.updateProfile(profile).map(refreshUser)
          }
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
