#!/usr/bin/env node
// The installed command.
import { findNode, handOver } from './runtime.mjs';

handOver(findNode(), 'apps/server/dist/main.js');
