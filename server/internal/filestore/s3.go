package filestore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// maxAttempts keeps a request from waiting long for a store that is down.
const maxAttempts = 2

// S3Config locates an existing bucket on an S3-compatible server.
type S3Config struct {
	// URL has a scheme and a host, such as https://s3.ap-northeast-1.amazonaws.com.
	URL       url.URL `env:"S3_URL,notEmpty"`
	Region    string  `env:"S3_REGION"              envDefault:"us-east-1"`
	Bucket    string  `env:"S3_BUCKET,notEmpty"`
	AccessKey string  `env:"S3_ACCESS_KEY,notEmpty"`
	SecretKey string  `env:"S3_SECRET_KEY,notEmpty"`
}

// S3Store is a Store in one bucket.
type S3Store struct {
	client minio.Core
	bucket string
}

// NewS3Store returns an S3Store. It makes no request, so the server starts while the store is down.
func NewS3Store(config S3Config) (*S3Store, error) {
	if config.URL.Scheme != "https" && config.URL.Scheme != "http" {
		return nil, errors.New("S3_URL must start with https:// or http://")
	}
	client, err := minio.New(config.URL.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKey, config.SecretKey, ""),
		Secure:     config.URL.Scheme == "https",
		Region:     config.Region,
		MaxRetries: maxAttempts,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_URL: %w", err)
	}
	return &S3Store{client: minio.Core{Client: client}, bucket: config.Bucket}, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key, contentType string, content []byte) error {
	options := minio.PutObjectOptions{ContentType: contentType}
	if _, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(content), int64(len(content)), "", "", options); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// Open implements Store. Core.GetObject sends the request at once, so a missing
// object fails here and not in the middle of a response.
func (s *S3Store) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	content, _, _, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	return content, nil
}
