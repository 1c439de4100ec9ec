package live

import (
	"bufio"
	"io"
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
	if err != nil {
		return nil, nil, err
	}
	// A fast client's first bytes may already be in net/http's read buffer. They move to the new one.
	pendingByteCount := buffers.Reader.Buffered()
	source := io.MultiReader(io.LimitReader(buffers.Reader, int64(pendingByteCount)), connection)
	reader := bufio.NewReaderSize(source, max(socketBufferBytes, pendingByteCount))
	_, err = reader.Peek(pendingByteCount)
	return connection, bufio.NewReadWriter(reader, bufio.NewWriterSize(connection, socketBufferBytes)), err
}
