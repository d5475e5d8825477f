import type { ReactElement } from 'react';
import { MissingProcedureView } from '../../../shared/components/MissingProcedureView';
import { useRouteParams } from '../../../shared/routes';
import { useContentSnapshot } from '../../../shared/session/useContentSnapshot';
import { ExecutionSession } from '../components/ExecutionSession';

export function ExecutionScreen(): ReactElement {
  const content = useContentSnapshot(useRouteParams<'Execution'>().procedureId);
  return content ? <ExecutionSession content={content} /> : <MissingProcedureView />;
}
