package live

import (
	"bufio"
	"net"
	"net/http"
)

// socketBufferBytes holds most frames. A longer one takes a second write.
const socketBufferBytes = 256

// smallBufferHijacker replaces net/http's two 4 KiB buffers, which a socket would keep for its whole life.
type smallBufferHijacker struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker.
func (w smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	// A fast client's first bytes may already be in net/http's read buffer, which must then stay.
	if err != nil || buffers.Reader.Buffered() > 0 {
		return connection, buffers, err
	}
	reader, writer := bufio.NewReaderSize(connection, socketBufferBytes), bufio.NewWriterSize(connection, socketBufferBytes)
	return connection, bufio.NewReadWriter(reader, writer), nil
}
