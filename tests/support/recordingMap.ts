/** The third map adapter: it draws nothing, records each call, and lets a test press and move it. */
export function createRecordingMap() {
  const calls: [string, ...unknown[]][] = [];
  const listeners = {
    onTap: new Set(),
    onLongPress: new Set(),
    onDrag: new Set(),
    onMove: new Set(),
  };
  const tell = (event) => (value) => listeners[event].forEach((listener) => listener(value));

  const commands = ["setLayer", "setOverlay", "setMask", "setShapes", "moveTo"].map((name) => [
    name,
    (...args) => void calls.push([name, ...args]),
  ]);
  const events = Object.entries(listeners).map(([name, set]) => [
    name,
    (listener) => {
      set.add(listener);
      return () => void set.delete(listener);
    },
  ]);
  return {
    map: Object.fromEntries([...commands, ...events]),
    calls,
    last: (name) => calls.findLast(([called]) => called === name)?.slice(1),
    tap: tell("onTap"),
    longPress: tell("onLongPress"),
    drag: tell("onDrag"),
    move: tell("onMove"),
  };
}
