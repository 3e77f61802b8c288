// Preloaded into the server and its jobs: prints every connection that they open.
const { Socket } = require("node:net");

const { connect } = Socket.prototype;
Socket.prototype.connect = function (...target) {
  console.log("outbound connection");
  return connect.apply(this, target);
};
