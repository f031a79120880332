import type React from 'react';
import type { Attaching } from '../../hooks/useAttaching';

interface Props {
  attaching: Attaching;
}

export const AttachSheet: React.FC<Props> = () => null;
