package live

import (
	"bufio"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type bufferedHijacker struct {
	http.ResponseWriter
	reader *bufio.Reader
}

func (w bufferedHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return nil, bufio.NewReadWriter(w.reader, nil), nil
}

func TestHijackKeepsBytesThatWereAlreadyRead(t *testing.T) {
	reader := bufio.NewReader(strings.NewReader("early"))
	_, err := reader.Peek(1)
	require.NoError(t, err)

	_, buffers, err := smallBufferHijacker{bufferedHijacker{reader: reader}}.Hijack()

	require.NoError(t, err)
	assert.Equal(t, len("early"), buffers.Reader.Buffered())
}
