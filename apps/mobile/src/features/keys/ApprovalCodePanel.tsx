import type { ReactElement } from 'react';

import { NavyPanel } from '../../components/ui/NavyPanel';
import { Spinner } from '../../components/ui/Spinner';
import { Typography } from '../../components/ui/Typography';
import { useApprovalCode } from '../../hooks/keys/useKeyRequests';
import { CodeGrid } from './CodeGrid';

export function ApprovalCodePanel({ publicKey }: { publicKey: string }): ReactElement {
  const approvalCode = useApprovalCode(publicKey);

  return (
    <NavyPanel>
      <Typography variant="sectionLabel" color="navyCaption">
        Approval code
      </Typography>
      {approvalCode === undefined ? <Spinner color="white" /> : <CodeGrid code={approvalCode} />}
    </NavyPanel>
  );
}
