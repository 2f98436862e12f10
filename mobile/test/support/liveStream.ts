/** The live stream needs a reply handed over as it arrives, as on a phone; xhr2 waits for its end. */
const { prototype } = globalThis.nodeNetworking.XMLHttpRequest;
const receive = prototype._onHttpResponseData;

prototype._onHttpResponseData = function (response, data) {
  receive.call(this, response, data);
  if (this._response !== response || !response.headers['content-type']?.includes('event-stream')) return;
  this.responseText = Buffer.concat(this._responseParts).toString();
  this._setReadyState(this.LOADING);
};
