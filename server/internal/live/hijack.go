package live

import (
	"bufio"
	"net"
	"net/http"
)

// socketBufferBytes holds any frame that the hub sends.
const socketBufferBytes = 256

// smallBufferHijacker replaces net/http's two 4 KiB buffers, which a socket would keep for its whole life.
type smallBufferHijacker struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker. The dropped read buffer is empty, because a
// WebSocket client sends nothing until it has the handshake response.
func (w smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, _, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	reader, writer := bufio.NewReaderSize(connection, socketBufferBytes), bufio.NewWriterSize(connection, socketBufferBytes)
	return connection, bufio.NewReadWriter(reader, writer), nil
}
