import { Checkbox, Fieldset, Radio, Stack } from '@mantine/core';
import { GRANTS, hasGrant, includedIn } from '@tracking/domain/member-words';
import { NO_GRANTS, type Grant } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import type { ReactNode } from 'react';
import { grantedAbilitiesOf } from '../../../common/abilities.ts';
import { roleOf, ROLES } from './roles.ts';

const AS_A_LABEL = { legend: { fontWeight: 600 } };

interface PermissionFieldsProps {
  value: Grants;
  onChange: (grants: Grants) => void;
}

export function PermissionFields({ value, onChange }: PermissionFieldsProps): ReactNode {
  const isAdmin = value.role === 'admin';

  return (
    <Stack gap="lg">
      <Fieldset legend="Role" variant="unstyled" styles={AS_A_LABEL}>
        <Stack gap="sm">
          {ROLES.map((role) => (
            <Radio
              key={role.name}
              name="role"
              label={role.name}
              description={role.description}
              checked={role === roleOf(value)}
              onChange={() => onChange(role.grants)}
            />
          ))}
        </Stack>
      </Fieldset>
      <Fieldset legend="Besides scanning, they may" variant="unstyled" styles={AS_A_LABEL}>
        <Stack gap="sm">
          {GRANTS.map(({ grant, label }) => (
            <Checkbox
              key={grant}
              label={label}
              description={describeGrant(value, grant)}
              checked={hasGrant(value, grant)}
              disabled={isAdmin || includedIn(value, grant) !== null}
              onChange={({ target }) => onChange({ ...value, [grant]: target.checked })}
            />
          ))}
        </Stack>
      </Fieldset>
    </Stack>
  );
}

function describeGrant(member: Grants, grant: Grant): string {
  const widerGrant = includedIn(member, grant);
  if (widerGrant !== null) return `Included in ${widerGrant}`;
  return grantedAbilitiesOf({ ...NO_GRANTS, [grant]: true }).join(' · ');
}
