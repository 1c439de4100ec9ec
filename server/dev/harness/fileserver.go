package harness

import (
	"net"
	"net/http"
	"time"
)

// FileServer answers S3 GetObject requests from a directory that holds one directory per bucket.
type FileServer struct {
	Address   string
	Directory string
	server    *http.Server
}

// Start listens on Address.
func (s *FileServer) Start() error {
	listener, err := net.Listen("tcp", s.Address)
	if err != nil {
		return err
	}
	server := &http.Server{Handler: http.FileServer(http.Dir(s.Directory)), ReadHeaderTimeout: time.Minute}
	s.server = server
	go func() { _ = server.Serve(listener) }()
	return nil
}

// Stop closes the listener and every connection.
func (s *FileServer) Stop() {
	s.server.Close()
}
