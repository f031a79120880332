// Everything about the iOS app that can be checked without Xcode.
import { mkdirSync, rmSync } from 'node:fs';
import { checkBundle } from './bundle.mjs';
import { checkAutolinking, checkCodegen, checkPatches } from './libraries.mjs';
import { checkPropertyLists } from './plists.mjs';
import { checkProject } from './project.mjs';
import { checkBridges, checkSyntax } from './sources.mjs';
import { OUT } from './tools.mjs';

const CHECKS = {
  'release bundle, hermesc and built-ins': checkBundle,
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  patches: checkPatches,
  'Xcode project': checkProject,
  'property lists and entitlements': checkPropertyLists,
  'Swift and Objective-C syntax': checkSyntax,
  'names shared by JavaScript and native code': checkBridges,
};

async function report([name, check]) {
  const faults = [];
  try {
    for await (const fault of check()) faults.push(fault);
  } catch (error) {
    faults.push(`${error.stack}${error.stdout ?? ''}`);
  }
  console.log(`${faults.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  faults.forEach(fault => console.log(`       ${fault}`));
  if (faults.length > 0) process.exitCode = 1;
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
await Promise.all(Object.entries(CHECKS).map(report));
