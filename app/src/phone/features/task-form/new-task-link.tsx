import type { ReactNode } from 'react';
import { ButtonRow } from '../../ui/button.tsx';
import { FormLink } from '../shell/form-link.tsx';
import type { TaskFormParams } from './initial-data.ts';

export function NewTaskLink({ from }: { from: TaskFormParams }): ReactNode {
  return (
    <ButtonRow>
      <FormLink
        label="New task"
        needs="manageTasks"
        href={{ pathname: '/task-form', params: from }}
      />
    </ButtonRow>
  );
}
