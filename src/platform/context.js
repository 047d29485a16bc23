import { createContext, use } from 'react';

/**
 * What differs between a phone and a browser:
 *
 * - `server`: its `address` if known, whether it is `changeable`, and whether it `accepts(address)`.
 * - `credentials`: `read(memberId)`, `write(memberId, credential)`, `remove(memberId)`, and `inCookie`.
 * - `links`: the `prefixes` and the base `path` of screens' addresses.
 * - `onWake(listener)`: calls it when the app comes to the front or the network changes. Gives the undo.
 * - `onSleep(listener)`, only on a phone: the same for leaving the front, after which timers stop.
 * - `MomentInput`: makes its children pick a date or a time.
 * - `Pager`: fills its parent with one keyed child at a time, the one at `index`. A swipe calls `onIndex(index)`;
 *   a change of `index` calls nothing.
 * - `Scroller`: fills its parent with `rows`, and keeps its place as more come above. It goes to each new `target`,
 *   which is at `indexOf(target)`, or at -1 the end. Resting at the end of rows that are the latest, it sets
 *   `view.isFollowing`, and then stays there for as long as it `isOnScreen`. It calls `onViewed(rows)`,
 *   `onStartReached()` and `onEndReached()`.
 * - `viewer`: a `Frame` for a preview's page, a `Player`, `openLink(address)`, and `save(address, attachment)`,
 *   which on a phone also `shares`.
 * - `reminders`, only on a phone: `add({ id, at, title, body })`, `list()` of the ids waiting or delivered,
 *   `remove(id)`, and `name(text)` for the system's settings. `permission()` gives granted, askable or denied.
 *   `ask()`, `openSettings()` and, if they `mayBeLate`, `openAlarmSettings()` resolve once the member is back.
 *   `onTap(listener)` gives its undo.
 * - `uploads`: its `sources`; `pick(source)`, which gives `{ name, mime, size, durationSec?, content }` for each
 *   file; and `openFiles(memberId)`, a folder with `keep(name, content)`, `read(name, offset, length)`,
 *   `remove(name)` and `clear()`. That also has `compress.image` and maybe `.video`, which take
 *   `(from, to, { mime, signal })` and give the new size; `alone(id, work)`, which keeps other tabs waiting;
 *   and for sending chunks, either an axios `adapter` or `slice`, which is a `read` that loads nothing.
 * - `uploads.pick(source, oneOf)` offers a single file, whose type starts with one of these.
 * - `uploads.onDropped(listener, { orPasted })`, only in a browser: tells of `{ files, hadFolders }`. Gives the undo.
 * - `uploads.pick('table')` offers a single spreadsheet, whose `content` has `arrayBuffer()`.
 * - `viewer.saveText(text, { name, mime })`: a `save` of what the app already holds.
 * - `viewer.kept`: copies for reading offline, with `add(address, attachment)`, `ids()`, `remove(id)`, and
 *   `read(id)`, which gives what `viewer.saveKept(copy, { id, name, mime })` takes.
 * - `viewer.dropCopies()` deletes those and any others. So does a picked file's `discard()`, only on a phone.
 * - `uploads.fileAt(uri, mime)`: what the camera or the microphone made, as a picked file.
 * - `openSettings()`, only on a phone; `atDesk`, only where there is a mouse and so a keyboard.
 * - `followTheme(choice)`, only on a phone: makes the keyboard, pickers and system bars light, dark or as the system.
 * - `onOtherTab(listener)`, `keepForOffline()` and `describePage({ language, dark })`: only where there is a page.
 *   So are `namePage(title)`; `keepInHistory()`, after which Back undoes a reset of the stack; and the keyboard's
 *   `focus`, with `enter(page)`, which gives its undo, and `giveBack()` for when a dialog has closed.
 */
export const PlatformContext = createContext(null);

export const usePlatform = () => use(PlatformContext);
