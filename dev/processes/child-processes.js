// Starts child processes and stops all of them when this process ends.

import { spawn } from 'node:child_process'
import { once } from 'node:events'

const runningChildren = new Set()
let isStopping = false

async function exitWithChildren (exitCode) {
  if (isStopping) return
  isStopping = true
  await Promise.all([...runningChildren].map((child) => {
    process.kill(-child.pid, 'SIGINT')
    return once(child, 'exit')
  }))
  process.exit(exitCode)
}

/** Each child leads its own process group, so that it and its descendants get exactly one SIGINT. */
function startChild ({ command, args, env, stdio = ['ignore', 'inherit', 'inherit'] }) {
  if (isStopping) throw new Error(`command=${command} was not started, since isStopping=true`)
  const child = spawn(command, args, { stdio, detached: true, env: { ...process.env, ...env } })
  runningChildren.add(child)
  child.on('exit', () => runningChildren.delete(child))
  child.on('error', () => runningChildren.delete(child))
  return child
}

/** Starts a child that must keep running. A quiet service's output is printed only if it exits. */
export function startService ({ name, isQuiet = false, ...options }) {
  const child = startChild({ ...options, ...(isQuiet && { stdio: ['ignore', 'pipe', 'pipe'] }) })
  const outputChunks = []
  child.stdout?.on('data', (chunk) => outputChunks.push(chunk))
  child.stderr?.on('data', (chunk) => outputChunks.push(chunk))
  child.on('exit', (exitCode) => {
    if (isStopping) return
    console.error(`${Buffer.concat(outputChunks)}\n${name} exited with exitCode=${exitCode}`)
    exitWithChildren(1)
  })
}

/** Runs a command to its end, then stops the services and exits with its code. */
export async function runFinalCommand ({ command, args }) {
  const [exitCode] = await once(startChild({ command, args }), 'exit')
  await exitWithChildren(exitCode ?? 1)
}

/** Runs runSteps. A signal or an error stops the children; the error is printed as one line. */
export async function superviseChildren (runSteps) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitWithChildren(130))
  try {
    await runSteps()
  } catch (error) {
    if (!isStopping) console.error(error.message)
    await exitWithChildren(1)
  }
}
