// One attachment, to look at or play.
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../types/model';
import { Label } from '../common/Label';

interface Props {
  attachment: Attachment;
  /** Makes it fit exactly this height. */
  height?: number;
}

export const AttachmentView: React.FC<Props> = ({ attachment, height }) => {
  const { t } = useTranslation();
  return (
    <Label style={{ height }}>{t(`common.kinds.${attachment.kind}`)}</Label>
  );
};
