/** Returns an array that receives the payload of each later `name` event. */
export function recordEvents(socket, name) {
  const payloads = [];
  socket.on(name, (payload) => payloads.push(payload));
  return payloads;
}
