package harness

import (
	"net"
	"net/textproto"
	"sync/atomic"
)

// MailServer is an SMTP server that counts messages and discards them.
type MailServer struct {
	Address      string
	MessageCount atomic.Int64
	listener     net.Listener
}

// Start listens on Address.
func (s *MailServer) Start() error {
	listener, err := net.Listen("tcp", s.Address)
	if err != nil {
		return err
	}
	s.listener = listener
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go s.serveConnection(textproto.NewConn(connection))
		}
	}()
	return nil
}

// Stop refuses new connections.
func (s *MailServer) Stop() {
	s.listener.Close()
}

func (s *MailServer) getPort() string {
	_, port, _ := net.SplitHostPort(s.Address)
	return port
}

func (s *MailServer) serveConnection(connection *textproto.Conn) {
	defer connection.Close()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch command {
		case "QUIT":
			reply = "221 closing"
		case "DATA":
			_ = connection.PrintfLine("354 send the message")
			if _, err := connection.ReadDotBytes(); err == nil {
				s.MessageCount.Add(1)
			}
		}
	}
}
