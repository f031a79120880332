import React from 'react';

export const CrashGuard: React.FC<React.PropsWithChildren> = ({ children }) =>
  children;
