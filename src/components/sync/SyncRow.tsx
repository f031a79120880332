// Settings' row for sync.
import React from 'react';

export const SyncRow: React.FC = () => null;
