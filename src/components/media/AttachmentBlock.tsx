// One attachment between the Editor's paragraphs.
import React from 'react';
import type { Draft } from '../../journal/draft';
import type { Attachment } from '../../types/model';
import { AttachmentView } from './AttachmentView';

interface Props {
  draft: Draft;
  attachment: Attachment;
}

export const AttachmentBlock: React.FC<Props> = ({ attachment }) => (
  <AttachmentView attachment={attachment} />
);
